// A minimal music app for trying the plug-in: two tracks, automation, and a project to save and reopen.
import { useEffect, useState, type ReactElement } from 'react';

import type { Track } from './track';
import { TrackPanel } from './TrackPanel';

const TRACK_COUNT = 2;
const PROJECT_KEY = 'stand-in-host-project';

const STYLE_SHEET = `
  .host { flex: 1; overflow: auto; padding: 12px; background: #262a33; color: #f2f4f8; font: 13px Inter-Regular; }
  .host .controls { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin-bottom: 8px; }
  .host .track { margin-top: 12px; }
  .host .view { display: flex; width: 1024px; height: 335px; min-width: 320px; min-height: 180px; padding-bottom: 14px; resize: both; overflow: hidden; }`;

function saveProject(tracks: readonly Track[]): void {
  localStorage.setItem(
    PROJECT_KEY,
    JSON.stringify(tracks.map(({ instance }) => Array.from(instance.saveState()))),
  );
}

export function StandInHost({ createTrack }: { createTrack: () => Track }): ReactElement {
  const [project, setProject] = useState(() => ({
    openCount: 0,
    tracks: Array.from({ length: TRACK_COUNT }, createTrack),
  }));
  // The views of these tracks have unmounted by the time the microtask runs.
  useEffect(() => () => queueMicrotask(() => project.tracks.forEach((track) => track.remove())), [project]);

  const reopenProject = (): void => {
    const states: number[][] = JSON.parse(localStorage.getItem(PROJECT_KEY) ?? '[]');
    const tracks = Array.from({ length: TRACK_COUNT }, createTrack);
    states.forEach((state, index) => tracks[index].instance.restoreState(Uint8Array.from(state)));
    setProject({ openCount: project.openCount + 1, tracks });
  };

  return (
    <main className="host">
      <style>{STYLE_SHEET}</style>
      <div className="controls">
        <strong>Stand-in host</strong>
        <button onClick={() => saveProject(project.tracks)}>Save project</button>
        <button onClick={reopenProject}>Reopen project</button>
      </div>
      {project.tracks.map((track, index) => (
        <TrackPanel key={`${project.openCount}-${index}`} track={track} name={`Track ${index + 1}`} />
      ))}
    </main>
  );
}
