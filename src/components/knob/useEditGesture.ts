import { useEffect, useMemo } from 'react';

import { useSessionActions } from '@/session/useSession';

export interface EditGesture {
  /** Call it before each change of a drag, since a second finger on another control may have ended the step. */
  begin: () => void;
  end: () => void;
}

function createEditGesture(beginGesture: () => void, endGesture: () => void): EditGesture {
  let isActive = false;
  return {
    begin: () => {
      beginGesture();
      isActive = true;
    },
    end: () => {
      if (isActive) endGesture();
      isActive = false;
    },
  };
}

/** The edits between begin and end form one undo step. The gesture also ends when its control unmounts. */
export function useEditGesture(): EditGesture {
  const { beginGesture, endGesture } = useSessionActions();
  const gesture = useMemo(() => createEditGesture(beginGesture, endGesture), [beginGesture, endGesture]);
  useEffect(() => gesture.end, [gesture]);
  return gesture;
}
