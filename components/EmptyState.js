import {ScrollView, StyleSheet, View} from 'react-native';

import Icon from './Icon';
import {usePresentation} from './presentation';
import {COLUMN_STYLE} from '../styles/layout';
import HeadingText from './text/HeadingText';
import StyledText from './text/StyledText';
import {useAnnouncement} from './useAnnouncement';

/** The content of `EmptyState`, for use inside a list that already scrolls. */
export function EmptyStateContent({
  icon,
  title,
  message,
  isError = false,
  children,
}) {
  const {colors} = usePresentation();
  useAnnouncement(isError ? (title ?? message) : null);
  const backgroundColor = isError
    ? colors.errorContainer
    : colors.primaryContainer;
  return (
    <View style={styles.content}>
      <View style={[styles.iconCircle, {backgroundColor}]}>
        <Icon name={icon} size={52} color={isError ? 'error' : 'primary'} />
      </View>
      {title && (
        <HeadingText variant="title" style={styles.text}>
          {title}
        </HeadingText>
      )}
      <StyledText variant="serif" style={[styles.text, styles.message]}>
        {message}
      </StyledText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** An empty, offline or error state that fills a page. `children` are its buttons. */
export default function EmptyState(props) {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled">
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    ...COLUMN_STYLE,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingBottom: 64,
  },
  content: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 12,
    paddingVertical: 28,
  },
  iconCircle: {
    width: 112,
    height: 112,
    borderRadius: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  text: {textAlign: 'center', width: '100%', maxWidth: 340},
  message: {fontSize: 17},
  actions: {gap: 8, minWidth: 200, maxWidth: '100%'},
});
