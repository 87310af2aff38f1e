import { join, sep } from 'node:path';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const APP_ROUTES = ['/', '/timetable', '/search', '/settings', '/act/:setId(.+)'];

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web injects <style> elements.
  styleSrc: ["'self'", "'unsafe-inline'"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** A Fastify plugin, so that Helmet's hooks run for these routes only and cost `GET /schedule` nothing. */
export async function serveWebVersion(app: FastifyInstance, { webDirectory }: { webDirectory: string }): Promise<void> {
  const assetsPrefix = join(webDirectory, 'assets', sep);

  await app.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, filePath) {
      // Only the files in assets/ have a content hash in their names.
      const isHashed = filePath.startsWith(assetsPrefix);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  for (const route of APP_ROUTES) app.get(route, (_request, reply) => reply.sendFile('index.html'));

  app.setNotFoundHandler((request, reply) => {
    // Without a built web version `/` is not found either, and must not redirect to itself.
    const isUnknownPage = request.headers.accept?.includes('text/html') && request.url !== '/';
    return isUnknownPage ? reply.redirect('/') : reply.code(404).send('Not found');
  });
}
