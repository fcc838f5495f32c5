import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { ScrollView, StyleSheet } from 'react-native';
import { AppearanceSheet } from '../../components/settings/AppearanceSheet';
import { BackupMenu } from '../../components/settings/BackupMenu';
import { Wordmark } from '../../components/settings/Wordmark';
import { Frame } from '../../components/shared/Frame';
import { Menu } from '../../components/shared/Menu';
import { MenuRow } from '../../components/shared/MenuRow';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { TopBar } from '../../components/shared/TopBar';
import { openOverlay } from '../../store/overlay.store';
import { changeSettings, useSetting } from '../../store/settings.store';
import { aboutStrings } from '../../strings/about.strings';
import { introStrings } from '../../strings/intro.strings';
import { settingsStrings } from '../../strings/settings.strings';
import { space } from '../../theme/spacing';
import type { Navigation } from '../../types/navigation';

export const SettingsScreen = () => {
    const navigation = useNavigation<Navigation>();
    return (
        <Frame header={<TopBar title={settingsStrings.title} />}>
            <ScrollView contentContainerStyle={styles.page}>
                <Menu title={settingsStrings.shopping}>
                    <SwitchRow
                        icon={Sun}
                        label={settingsStrings.keepAwake}
                        on={useSetting('keepAwake')}
                        onChange={keepAwake => changeSettings({ keepAwake })}
                    />
                    <MenuRow
                        icon={Moon}
                        label={settingsStrings.appearance}
                        detail={settingsStrings.appearances[useSetting('appearance')]}
                        onPress={() => openOverlay(<AppearanceSheet />)}
                    />
                </Menu>
                <BackupMenu />
                <Menu title={settingsStrings.help}>
                    <MenuRow
                        icon={CirclePlay}
                        label={introStrings.replay}
                        onPress={() => navigation.navigate('Replay')}
                    />
                    <MenuRow
                        icon={Info}
                        label={aboutStrings.title}
                        onPress={() => navigation.navigate('About')}
                    />
                </Menu>
                <Wordmark caption={settingsStrings.tagline} />
            </ScrollView>
        </Frame>
    );
};

const styles = StyleSheet.create({
    page: { paddingHorizontal: space.md },
});
