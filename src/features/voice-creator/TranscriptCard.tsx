import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { getTranscriptText, type Transcript } from './transcript';

interface TranscriptCardProps {
  transcript: Transcript;
  placeholder: string;
}

export function TranscriptCard({ transcript, placeholder }: TranscriptCardProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { committedText } = transcript;
  const text = getTranscriptText(transcript);
  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      >
        <Text testID="transcript" style={styles.text}>
          {committedText}
          <Text color="textSecondary" style={styles.text}>
            {text ? text.slice(committedText.length) : placeholder}
          </Text>
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { padding: spacing.lg + spacing.xs },
  text: { fontSize: 21, lineHeight: 31 },
});
