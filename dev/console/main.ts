import '@fontsource/roboto/400.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import '@fontsource/roboto/900.css';
import { renderConsole } from '../../console/src/renderConsole';
import { firebase } from '../web/browserStack';

renderConsole(firebase);
