import { ScrollView, StyleSheet } from 'react-native';
import licences from '../../assets/licences.json';
import { Wordmark } from '../../components/settings/Wordmark';
import { AppText } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { Frame } from '../../components/shared/Frame';
import { Menu } from '../../components/shared/Menu';
import { MenuRow } from '../../components/shared/MenuRow';
import { Pill } from '../../components/shared/Pill';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { Sheet } from '../../components/shared/Sheet';
import { TopBar } from '../../components/shared/TopBar';
import { closeOverlay, openOverlay } from '../../store/overlay.store';
import { aboutStrings } from '../../strings/about.strings';
import { commonStrings } from '../../strings/common.strings';
import { space } from '../../theme/spacing';

const showLicence = ({ name, text }: (typeof licences)[number]) =>
    openOverlay(
        <Sheet
            title={name}
            dismiss={<Pill look="soft" label={commonStrings.close} onPress={closeOverlay} />}
        >
            <AppText size="caption">{text}</AppText>
        </Sheet>,
    );

export const AboutScreen = () => (
    <Frame header={<TopBar title={aboutStrings.title} />}>
        <ScrollView contentContainerStyle={styles.page}>
            <Wordmark caption={aboutStrings.version} />
            <SectionTitle text={aboutStrings.privacy} spaced />
            <Card padded>
                {aboutStrings.privacyParagraphs.map(paragraph => (
                    <AppText key={paragraph} size="label">
                        {paragraph}
                    </AppText>
                ))}
            </Card>
            <Menu title={aboutStrings.licences}>
                {licences.map(licence => (
                    <MenuRow
                        key={licence.name}
                        label={licence.name}
                        detail={aboutStrings.covers(licence.works)}
                        onPress={() => showLicence(licence)}
                    />
                ))}
            </Menu>
        </ScrollView>
    </Frame>
);

const styles = StyleSheet.create({
    page: { paddingHorizontal: space.md, paddingBottom: space.lg },
});
