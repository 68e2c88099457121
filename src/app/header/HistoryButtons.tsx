import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useSession, useSessionActions } from '@/session/useSession';

export function UndoButton({ testID = 'undo' }: { testID?: string }): ReactElement {
  const canUndo = useSession((state) => state.undoStack.length > 0);
  const { undo } = useSessionActions();
  return <IconButton label="Undo" icon={Undo2} disabled={!canUndo} testID={testID} onPress={undo} />;
}

export function RedoButton({ testID = 'redo' }: { testID?: string }): ReactElement {
  const canRedo = useSession((state) => state.redoStack.length > 0);
  const { redo } = useSessionActions();
  return <IconButton label="Redo" icon={Redo2} disabled={!canRedo} testID={testID} onPress={redo} />;
}
