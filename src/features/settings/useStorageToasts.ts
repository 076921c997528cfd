import { useEffect } from 'react';
import { showToast } from '@/kit';
import { useStorageNotice } from '@/state/database';
import { t } from '@/wording';

/** Tells the trainee of a failed write or damaged data, whichever screen met it. */
export function useStorageToasts(): void {
  const { notice } = useStorageNotice();
  useEffect(() => {
    if (notice)
      showToast(t(`settings.${notice.kind}`), { isError: true, detail: t(`settings.${notice.kind}Detail`) });
  }, [notice]);
}
