import { ItemList } from '../../components/main/ItemList';
import { MainShell } from '../../components/main/MainShell';

export const MainScreen = () => <MainShell list={ItemList} />;
