import { createRoot } from 'react-dom/client';
import { App } from '../App';

// Otherwise a browser may clear the lists when space runs short, or after weeks without a visit.
void navigator.storage?.persist();

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
