import { createRoot } from 'react-dom/client';
import { PhoneApp } from '../../src/app/PhoneApp';
import type { PhoneDependencies } from '../../src/dependencies';
import { openGalleryState } from '../gallery/open-gallery-state';
import { createPreviewDependencies } from './create-preview-dependencies';
import { suppressDragClicks } from './suppress-drag-clicks';
import { Workbench } from './Workbench';

const MAX_PHONE_WIDTH = 840;

const root = createRoot(document.getElementById('root') ?? document.body);
const parameters = new URLSearchParams(location.search);

function renderPhone(dependencies: PhoneDependencies) {
  root.render(<PhoneApp dependencies={dependencies} />);
}

suppressDragClicks();
if (window.innerWidth > MAX_PHONE_WIDTH) root.render(<Workbench />);
else if (parameters.get('state')) await openGalleryState(parameters, renderPhone);
else renderPhone(createPreviewDependencies(parameters));
