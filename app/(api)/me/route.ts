import { deleteAccount, getAccount } from '@/lib/account/account';
import { defineRoute } from '@/lib/http/route';

export const GET = defineRoute(getAccount);

export const DELETE = defineRoute(deleteAccount);
