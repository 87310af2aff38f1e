import * as v from 'valibot';

const labelSchema = v.pipe(v.string(), v.nonEmpty('Expected a label'));

const officialLinkSchema = v.object({
  labelHu: labelSchema,
  labelEn: labelSchema,
  url: v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'Expected an https:// address')),
});

const releaseConfigSchema = v.object({
  publicUrl: v.pipe(
    v.string(),
    // The canonical form, because the HTTP source compares it with the response's URL.
    v.regex(
      /^https:\/\/[a-z0-9.-]+(:(?!443$)\d+)?$/,
      "Expected the server's origin in lower case, as https://HOST with no path or trailing slash",
    ),
  ),
  officialLinks: v.pipe(
    v.array(officialLinkSchema),
    v.nonEmpty("Expected at least one of the festival's own channels, as { labelHu, labelEn, url }"),
  ),
});

export type OfficialLink = v.InferOutput<typeof officialLinkSchema>;
export type ReleaseConfig = v.InferOutput<typeof releaseConfigSchema>;

export function parseReleaseConfig(input: unknown): ReleaseConfig {
  const result = v.safeParse(releaseConfigSchema, input);
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `${v.getDotPath(issue) ?? 'file'}: ${issue.message}`);
  throw new Error(['apps/mobile/release-config.json is not ready for a release:', ...lines].join('\n  '));
}
