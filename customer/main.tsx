import '@fontsource-variable/inter/wght.css';
import './ui/base.css';
import { render } from 'preact';
import { readAddress } from './address';
import { App } from './App';

render(<App address={readAddress(location.href)} />, document.body);

// Invitation links differ only in their fragment, which loads no page by itself.
addEventListener('hashchange', () => location.reload());
