import { StyleSheet } from 'react-native';

import { Gradient } from '../../components/Gradient';
import { headerCardStyle } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface HomeHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function HomeHeader({ query, onChangeQuery }: HomeHeaderProps) {
  return (
    <Gradient style={[headerCardStyle, styles.header]}>
      <Text role="heading" variant="display" color="onAccent">
        Sheaf
      </Text>
      <Text variant="strong" color="onAccent" style={styles.tagline}>
        Your PDFs stay on this phone
      </Text>
      <SearchField
        placeholder="Search names and text"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
  tagline: { fontWeight: '500' },
  search: { marginTop: spacing.md, borderWidth: 0 },
});
