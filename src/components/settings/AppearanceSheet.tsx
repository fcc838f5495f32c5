import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { closing } from '../../store/overlay.store';
import { changeSettings, useSetting } from '../../store/settings.store';
import { settingsStrings } from '../../strings/settings.strings';
import { CheckMark } from '../shared/CheckMark';
import { Menu } from '../shared/Menu';
import { MenuRow } from '../shared/MenuRow';
import { Sheet } from '../shared/Sheet';

const CHOICES = [
    ['system', Smartphone],
    ['light', Sun],
    ['dark', Moon],
] as const;

export const AppearanceSheet = () => {
    const current = useSetting('appearance');
    return (
        <Sheet title={settingsStrings.appearance}>
            <Menu>
                {CHOICES.map(([appearance, icon]) => (
                    <MenuRow
                        key={appearance}
                        icon={icon}
                        label={settingsStrings.appearances[appearance]}
                        on={appearance === current}
                        onPress={closing(() => changeSettings({ appearance }))}
                        trailing={appearance === current && <CheckMark on />}
                    />
                ))}
            </Menu>
        </Sheet>
    );
};
