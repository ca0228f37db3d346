import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { devSettings } from '../dev-services';

const MIN_SIDE_BY_SIDE_WIDTH = 800;

/** Shows the panel beside a phone-sized app in a wide window, and behind an edge tab otherwise. */
export function DevFrame({
  panel,
  children,
}: {
  panel: ReactNode;
  children: ReactNode;
}): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const showsPanel = useStore(devSettings, (settings) => settings.showsPanel);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[styles.fill, isWide && styles.desktop]}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {showsPanel && (isWide || isOpen) && (
        <ScrollView
          style={isWide ? styles.sidePanel : [StyleSheet.absoluteFill, styles.coveringPanel]}
          contentContainerStyle={styles.panelContent}
        >
          {panel}
        </ScrollView>
      )}
      {showsPanel && !isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          hitSlop={12}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.edgeTab}
        >
          <Text style={styles.edgeTabText}>{isOpen ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 16,
    backgroundColor: '#DDD3C9',
  },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
  sidePanel: { flexGrow: 0, width: 380, maxHeight: '100%' },
  coveringPanel: { backgroundColor: '#DDD3C9' },
  panelContent: { gap: 20, paddingHorizontal: 24, paddingVertical: 56 },
  edgeTab: {
    position: 'absolute',
    right: 0,
    top: '45%',
    paddingHorizontal: 4,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#45284ACC',
  },
  edgeTabText: { color: '#FFFFFF', fontSize: 18 },
});
