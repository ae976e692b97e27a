import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { App } from '../src/App';
import type { Adapters } from '../src/ports';
import { emulateFontScale } from './emulateFontScale';
import { LayoutObserver } from './layoutObserver';
import { renderPreviewPanel } from './previewPanel';
import { runScenario } from './scenarios/runScenario';
import { createScenarioControls } from './scenarios/scenarioControls';
import { SCENARIOS } from './scenarios/scenarios';
import { createPreviewAdapters } from './standIns/createPreviewAdapters';

const useMountedApp = create<{ adapters: Adapters | null; mountCount: number }>(() => ({
  adapters: null,
  mountCount: 0,
}));

function Preview(): ReactElement | null {
  const { adapters, mountCount } = useMountedApp();
  return adapters && <App key={mountCount} adapters={adapters} />;
}

/** Replaces the mounted app, if any. */
function mountApp(adapters: Adapters): void {
  useMountedApp.setState(({ mountCount }) => ({ adapters, mountCount: mountCount + 1 }));
}

window.ResizeObserver = LayoutObserver;

const parameters = new URLSearchParams(location.search);
const scenario = SCENARIOS[parameters.get('scenario') ?? ''];

renderPreviewPanel(Object.keys(SCENARIOS));
if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
registerRootComponent(Preview);
globalThis.scenarioControls = createScenarioControls(mountApp);
if (scenario) void runScenario(scenario, mountApp, { isClockPaused: parameters.has('paused') });
else mountApp(createPreviewAdapters());
