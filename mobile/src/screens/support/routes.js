import AboutScreen from './AboutScreen';
import ChatScreen from './ChatScreen';
import HelpScreen from './HelpScreen';

export default { Help: HelpScreen, Chat: ChatScreen, About: AboutScreen };
