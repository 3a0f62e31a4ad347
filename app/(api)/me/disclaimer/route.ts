import { acceptDisclaimer } from '@/lib/account/account';
import { defineRoute } from '@/lib/http/route';

export const POST = defineRoute(acceptDisclaimer);
