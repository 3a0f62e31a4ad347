import { checkHealth } from '@/lib/health';
import { definePublicRoute } from '@/lib/http/route';

export const GET = definePublicRoute(checkHealth);
