import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import type { Adapters } from '../src/ports';
import { emulateFontScale } from './emulateFontScale';
import { LayoutObserver } from './layoutObserver';
import { renderPreviewPanel } from './previewPanel';
import { runScenario } from './scenarios/runScenario';
import { SCENARIOS } from './scenarios/scenarios';
import { createPreviewAdapters } from './standIns/createPreviewAdapters';

function mountApp(adapters: Adapters): void {
  registerRootComponent(() => <App adapters={adapters} />);
}

window.ResizeObserver = LayoutObserver;

const parameters = new URLSearchParams(location.search);
const scenario = SCENARIOS[parameters.get('scenario') ?? ''];

renderPreviewPanel(Object.keys(SCENARIOS));
if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
if (scenario) void runScenario(scenario, mountApp, { isClockPaused: parameters.has('paused') });
else mountApp(createPreviewAdapters());
