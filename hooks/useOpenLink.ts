import { AppError } from '@/domain/errors';
import { useAction } from './useAction';
import { useDependencies } from './useDependencies';

/** Returns a function that opens a web page, or says that it could not. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { links } = useDependencies();

  return useAction(async (url: string) => {
    if (await links.openUrl(url)) return;
    throw new AppError('common.errors.linkNotOpened', `openUrl: no handler for url=${url}`, { params: { url } });
  }).run;
}
