import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../config';

type StoreUrls = Pick<ServerConfig, 'appStoreUrl' | 'playStoreUrl'>;

function findStoreUrl(userAgent: string, { appStoreUrl, playStoreUrl }: StoreUrls): string | undefined {
  if (userAgent.includes('iPhone')) return appStoreUrl;
  // Android tablets omit "Mobile".
  if (userAgent.includes('Android') && userAgent.includes('Mobile')) return playStoreUrl;
  return undefined;
}

export function addDownloadRoute(app: FastifyInstance, storeUrls: StoreUrls): void {
  app.get('/download', (request, reply) => {
    const storeUrl = findStoreUrl(request.headers['user-agent'] ?? '', storeUrls);
    reply.header('cache-control', 'no-store').redirect(storeUrl ?? '/');
  });
}
