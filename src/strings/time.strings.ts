import { format } from 'date-fns/format';

export const dateAndTime = (iso: string) => format(iso, 'EEE d MMM yyyy, HH:mm');

export const sortableDate = (iso: string) => format(iso, 'yyyy-MM-dd');
