import { useState, type ReactElement } from 'react';

import { PluginApp } from '@/app/plugin/PluginApp';
import { MessageType } from '@/domain/engine/protocol';
import { PARAMETER_BY_ID, PARAMETERS, type ParameterId } from '@/domain/patch/parameters';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';

import type { Track } from './track';

const NOTE_ON_STATUS = 0x90;
const NOTE_OFF_STATUS = 0x80;
const VELOCITY = 100;

/** A host's controls for one instance, above its resizable view. */
export function TrackPanel({
  track: { instance, services },
  name,
}: {
  track: Track;
  name: string;
}): ReactElement {
  const [isViewOpen, setIsViewOpen] = useState(true);
  const [parameterId, setParameterId] = useState<ParameterId>('filterCutoffHz');
  const [key, setKey] = useState(60);
  const sendNote = (status: number): void =>
    instance.engine.sendMessage([MessageType.midiBytes, 0, status, key, VELOCITY]);
  const { address, min, max } = PARAMETER_BY_ID[parameterId];

  return (
    <section aria-label={name} className="track">
      <div className="controls">
        <strong>{name}</strong>
        <button onClick={() => setIsViewOpen(!isViewOpen)}>{isViewOpen ? 'Close view' : 'Open view'}</button>
        <select
          aria-label="Factory preset"
          value=""
          onChange={({ target }) => instance.selectFactoryPreset(Number(target.value))}
        >
          <option value="">Factory preset…</option>
          {FACTORY_PRESETS.map((preset, index) => (
            <option key={preset.id} value={index}>
              {preset.name}
            </option>
          ))}
        </select>
        <select
          aria-label="Automated parameter"
          value={parameterId}
          onChange={({ target }) => setParameterId(target.value as ParameterId)}
        >
          {PARAMETERS.filter(({ automatable }) => automatable).map((parameter) => (
            <option key={parameter.id} value={parameter.id}>
              {parameter.name}
            </option>
          ))}
        </select>
        <input
          aria-label="Automation"
          type="range"
          min={min}
          max={max}
          step="any"
          onChange={({ target }) => instance.automate(address, target.valueAsNumber)}
        />
        <input
          aria-label="MIDI key"
          type="number"
          min={0}
          max={127}
          value={key}
          onChange={({ target }) => setKey(Number(target.value))}
        />
        <button onClick={() => sendNote(NOTE_ON_STATUS)}>Note on</button>
        <button onClick={() => sendNote(NOTE_OFF_STATUS)}>Note off</button>
      </div>
      {isViewOpen && (
        <div className="view">
          <PluginApp services={services} />
        </div>
      )}
    </section>
  );
}
