import { definePublicRoute } from '@/lib/http/route';
import { buildOpenApiDocument } from '@/lib/openapi/document';

const openApiDocument = buildOpenApiDocument();

export const GET = definePublicRoute(async () => openApiDocument);
