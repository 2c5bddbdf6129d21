import type { Attachment, FileVariant, MutationInput } from '@inventory/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { RefusedUpload } from '../database/uploadRepository';
import { useUserSession } from '../session';
import { useCommitMutations } from '../sync';
import { isNewFile, type NewFile, type StoredFile } from './localFiles';

const LOAD_RETRY_INTERVAL_MS = 5_000;

type CommitWithFiles = (
  files: readonly NewFile[],
  createMutations: (storedFiles: StoredFile[]) => MutationInput[],
) => Promise<void>;

type FileUri = { uri: string | undefined; hasFailed: boolean };

/** Returns a function that stores `files` on the device and commits the mutations that attach them. */
export function useCommitWithFiles(): CommitWithFiles {
  const { localFiles } = useUserSession();
  const commitMutations = useCommitMutations();
  return (files, createMutations) =>
    localFiles.addFiles(files, (storedFiles) => commitMutations(createMutations(storedFiles)));
}

/** Downloads `file` if necessary, and retries for as long as the component shows it. */
export function useFileUri(file: Attachment | NewFile, variant: FileVariant): FileUri {
  const { localFiles } = useUserSession();
  const attachment = isNewFile(file) ? null : file;
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['fileUri', attachment?.fileId, variant],
    queryFn: attachment
      ? ({ signal }) => localFiles.loadFile(attachment, variant, signal)
      : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && LOAD_RETRY_INTERVAL_MS,
  });
  const uri = isNewFile(file) ? file.uri : data;
  return { uri, hasFailed: uri === undefined && errorUpdateCount > 0 };
}

export function useRefusedUploads(): readonly RefusedUpload[] {
  return useStore(useUserSession().replica.stateStore, (state) => state.refusedUploads);
}

export function useRefusedUpload({ fileId }: Attachment): RefusedUpload | undefined {
  return useRefusedUploads().find(({ attachment }) => attachment.fileId === fileId);
}

export function useRetryRefusedUploads(): () => void {
  const { uploader, syncEngine } = useUserSession();
  return () => void uploader.clearRefusals().then(syncEngine.runSync);
}
