import { useEffect, useMemo } from 'react';

import { useSessionActions } from '@/session/useSession';

export interface EditGesture {
  begin: () => void;
  end: () => void;
}

function createEditGesture(beginGesture: () => void, endGesture: () => void): EditGesture {
  let isActive = false;
  return {
    begin: () => {
      if (!isActive) beginGesture();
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
