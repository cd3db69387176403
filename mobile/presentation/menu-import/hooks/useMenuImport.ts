import { useMutation } from '@tanstack/react-query';
import {
  notAMenuSchema,
  type MenuImport,
  type MenuImportQuery,
  type NotAMenu,
} from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import {
  pickMenuFile,
  sendMenuFile,
  type MenuFile,
} from '@/core/menu-import/services/menu-file.service';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';

type Reading = Pick<MenuImportQuery, 'encoding' | 'columns'>;
interface Attempt {
  file: MenuFile;
  query: MenuImportQuery;
}

export interface MenuImporting {
  /** Undefined until a file is picked. */
  fileName: string | undefined;
  preview: MenuImport | undefined;
  isReading: boolean;
  /** Why the file could not be picked or read. */
  error: Error | null;
  /** The error's details, where the server could not make a menu of the file. */
  refusal: NotAMenu | undefined;
  isApplying: boolean;
  applyError: Error | null;
  pick: () => void;
  drop: () => void;
  readAgain: (reading?: Reading) => void;
  apply: (markAbsentSoldOut: boolean) => void;
}

/** From picking a file, through its previews, to applying it as the last preview read it. */
export function useMenuImport(venueId: string, onApplied: () => void): MenuImporting {
  const sendFile = ({ file, query }: Attempt): Promise<MenuImport> =>
    sendMenuFile(venueId, file, query);
  const applying = useStaffWrite(sendFile);
  const previewing = useMutation({
    mutationFn: sendFile,
    onMutate: () => applying.reset(),
  });
  const picking = useMutation({
    mutationFn: pickMenuFile,
    onSuccess: (file) => file && previewing.mutate({ file, query: {} }),
    onError: () => previewing.reset(),
  });
  const attempt = previewing.variables;
  const error = picking.error ?? previewing.error;

  return {
    fileName: attempt?.file.name,
    preview: previewing.data,
    isReading: previewing.isPending,
    error,
    refusal: hasErrorCode(error, 'not_a_menu')
      ? notAMenuSchema.safeParse(error.details).data
      : undefined,
    isApplying: applying.isPending,
    applyError: applying.error,
    pick: () => picking.mutate(),
    drop: previewing.reset,
    readAgain: (reading) =>
      attempt && previewing.mutate({ ...attempt, query: { ...attempt.query, ...reading } }),
    apply: (markAbsentSoldOut) =>
      attempt &&
      applying.mutate(
        { ...attempt, query: { ...attempt.query, apply: true, markAbsentSoldOut } },
        { onSuccess: onApplied },
      ),
  };
}
