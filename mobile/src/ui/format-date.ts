import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Each function takes an ISO 8601 timestamp or date, and formats it in the device's time zone.

export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy');
}

export function formatDateTime(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy, HH:mm');
}

export function formatMonth(isoDate: string): string {
  return format(parseISO(isoDate), 'MMMM yyyy');
}
