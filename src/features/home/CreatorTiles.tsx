import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import Type from 'lucide-react-native/icons/type';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from '../../components/Card';
import { type Chip, IconChip } from '../../components/IconChip';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';

interface TileProps {
  route: 'TextCreator' | 'VoiceCreator' | 'ImageCreator';
  title: string;
  description: string;
  chip: Chip;
  isWide?: boolean;
}

function Tile({ route, title, description, chip, isWide }: TileProps) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      accessibilityLabel={`${title}, ${description}`}
      onPress={() => navigation.navigate(route)}
      style={[useCardStyles().card, styles.tile, isWide ? styles.wideTile : styles.fill]}
    >
      <IconChip {...chip} size="large" />
      <View style={isWide && styles.fill}>
        <Text variant="header">{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {description}
        </Text>
      </View>
    </Pressable>
  );
}

export function CreatorTiles() {
  return (
    <View style={styles.tiles}>
      <View style={styles.row}>
        <Tile
          route="TextCreator"
          title="Text"
          description="Notes or a letter"
          chip={{ icon: Type, color: 'cyan' }}
        />
        <Tile
          route="VoiceCreator"
          title="Voice"
          description="Say it, then edit"
          chip={{ icon: Mic, color: 'pink' }}
        />
      </View>
      <Tile
        isWide
        route="ImageCreator"
        title="Images"
        description="Scan or pick photos, with searchable text"
        chip={{ icon: ScanText, color: 'violet' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  tile: { gap: 10, padding: 14 },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
