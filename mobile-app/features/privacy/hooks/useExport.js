import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useToday } from '../../../hooks/useToday.js';
import { useWhenPresent } from '../../../hooks/useWhenPresent.js';
import { downloadArchive } from '../services/index.js';

/** Downloads the archive, then opens the share sheet. Leaving the screen cancels the download. */
export function useExport() {
  const account = useAccount();
  const { exportFiles } = useDevice();
  const today = useToday();
  const abortController = useRef(null);
  const [byteCount, setByteCount] = useState(0);
  useEffect(() => () => abortController.current?.abort(), []);

  const download = useMutation({
    async mutationFn() {
      const fileName = `kissmile-${today}.json`;
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      setByteCount(0);
      await downloadArchive(account, exportFiles, { fileName, signal, onProgress: setByteCount });
      return fileName;
    },
  });
  const sharing = useMutation({
    mutationFn: () => exportFiles.shareFile(download.data),
    // The file is deleted when the user loses access to some of its rows.
    onError: () => download.reset(),
  });
  // The share sheet must not open over the lock screen, or from the background.
  useWhenPresent(download.isSuccess && sharing.isIdle, () => sharing.mutate());

  function startDownload() {
    sharing.reset();
    download.mutate();
  }

  function cancelDownload() {
    abortController.current.abort();
    download.reset();
  }

  return { download, sharing, byteCount, startDownload, cancelDownload };
}
