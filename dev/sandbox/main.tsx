import { createRoot } from 'react-dom/client';
import { Sandbox } from './sandbox';

declare const APP_URL: string;

createRoot(document.body).render(<Sandbox appUrl={APP_URL} />);
