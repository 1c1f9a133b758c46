import { createRoot } from 'react-dom/client';
import { Sandbox } from './sandbox';

createRoot(document.body).render(<Sandbox />);
