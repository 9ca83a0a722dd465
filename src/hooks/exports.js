import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { EXPORT_TYPES } from '../../rules/exports/formats.js';
import { api } from '../api/client';
import { exportProgress, exportSize, receiveExport } from '../api/exports';
import newId from '../platform/newId';
import { beginFile } from '../platform/saveFile';
import { queryOf, UNKEPT } from './queries';

const PROGRESS_POLL_MS = 500;

export const useExportSize = (name, filters) =>
  useQuery({ ...queryOf(exportSize(name, filters)), ...UNKEPT });

async function saveExport({ fileName, ...request }) {
  const file = beginFile({ name: fileName, type: EXPORT_TYPES[request.format] });
  let fullDevice;
  function write(piece) {
    try {
      file.write(piece);
    } catch (error) {
      fullDevice = error;
      throw error;
    }
  }
  await receiveExport(api, request, write).catch((error) => {
    file.discard();
    // The client takes any failure during a download for a lost connection.
    throw fullDevice ?? error;
  });
  await file.offer();
}

/** One download at a time, which stops when its component goes. `rowsDone` is its progress. */
export function useExport() {
  const running = useRef(null);
  const { mutate, reset, isPending, error, variables } = useMutation({ mutationFn: saveExport });
  useEffect(() => () => running.current?.abort(), []);
  const { data: rowsDone = 0 } = useQuery({
    ...queryOf(exportProgress(variables?.receipt)),
    ...UNKEPT,
    enabled: isPending,
    refetchInterval: PROGRESS_POLL_MS,
    // The server forgets a download that it has sent, and another of its processes never knew it.
    structuralSharing: (before, now) => (before?.rows > now.rows ? before : now),
    select: ({ rows }) => rows,
  });

  function start(request, onSuccess) {
    running.current?.abort();
    running.current = new AbortController();
    mutate({ ...request, receipt: newId(), signal: running.current.signal }, { onSuccess });
  }
  function stop() {
    reset();
    running.current.abort();
  }
  return { start, stop, isPending, error, rowsDone };
}
