import type { Guest } from '@poker/client';
import type { ActionRequest } from '@poker/rules';
import { createContext, type ReactNode, use, useState } from 'react';
import { Sheet } from '../../ui';
import { type Desk, showProblem } from './desk';

interface OpenDesk extends Desk {
  /** Shows a sheet in place of any that is open. Its content reads the desk itself, and so stays current. */
  open: (title: string, content: ReactNode) => void;
  close: () => void;
  /** Closes the sheet on success. A refusal is shown in it, and what was typed stays. */
  act: (requests: ActionRequest | ActionRequest[], guest?: Guest) => Promise<boolean>;
}

const DeskContext = createContext<OpenDesk | null>(null);

export function useDesk(): OpenDesk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('useDesk needs a DeskProvider');
  return desk;
}

export function DeskProvider({ desk, children }: { desk: Desk; children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<{ title: string; content: ReactNode; error?: string } | null>(null);
  const close = (): void => setSheet(null);
  const [isRecording, setRecording] = useState(false);

  const act: OpenDesk['act'] = async (requests, guest) => {
    // A double tap must not sell two rebuys.
    if (isRecording) return false;
    setRecording(true);
    const error = await desk.attempt([requests].flat(), guest);
    setRecording(false);
    if (!sheet) showProblem(error);
    else setSheet(error ? { ...sheet, error } : null);
    return error === null;
  };

  return (
    <DeskContext value={{ ...desk, act, close, open: (title, content) => setSheet({ title, content }) }}>
      {children}
      {sheet && (
        <Sheet title={sheet.title} error={sheet.error} onClose={close}>
          {sheet.content}
        </Sheet>
      )}
    </DeskContext>
  );
}
