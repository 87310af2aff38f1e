import type { Plugin } from 'vite';

/** A crawler runs no script and has no language, so the description has both. */
export const DESCRIPTION =
  'Nem hivatalos fesztiválprogram, térerő nélkül is. / An unofficial festival timetable that works without signal.';
export const LINK_PREVIEW_IMAGE = { fileName: 'link-preview.png', width: 1200, height: 630 };

/** Adds the tags from which chat apps build a link's card. Most of them need `publicUrl` to resolve the image. */
export function createLinkPreviewPlugin(publicUrl: string): Plugin {
  const metaAttributes = [
    { name: 'description', content: DESCRIPTION },
    { name: 'twitter:card', content: 'summary_large_image' },
    { property: 'og:type', content: 'website' },
    { property: 'og:title', content: 'Mikor' },
    { property: 'og:description', content: DESCRIPTION },
    { property: 'og:image', content: `${publicUrl}/${LINK_PREVIEW_IMAGE.fileName}` },
    { property: 'og:image:width', content: String(LINK_PREVIEW_IMAGE.width) },
    { property: 'og:image:height', content: String(LINK_PREVIEW_IMAGE.height) },
  ];
  return {
    name: 'link-preview',
    transformIndexHtml: () => metaAttributes.map((attrs) => ({ tag: 'meta', attrs, injectTo: 'head' })),
  };
}
