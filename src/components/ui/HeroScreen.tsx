import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyleHook, sizes, spacing } from '@/theme';
import { CoverImage, type Cover } from './CoverImage';
import { CoverScrim } from './Gradient';
import type { IconAction } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Typography } from './Typography';

const COVER_HEIGHT = 204;

interface HeroScreenProps extends PropsWithChildren {
  /** Shown in the bar once the hero has scrolled away. */
  title: string;
  /** A CoverHero, a photo or a map. It extends under the status bar. */
  hero: ReactNode;
  /** 'floating' suits a map. */
  buttonVariant?: 'scrim' | 'floating';
  actions?: IconAction[];
  isTabRoot?: boolean;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A detail screen whose bar turns solid as its hero scrolls away. */
export function HeroScreen(props: HeroScreenProps): ReactNode {
  const { title, hero, buttonVariant = 'scrim', actions, isTabRoot, footer, onRefresh, scrollRef, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [heroHeight, setHeroHeight] = useState(COVER_HEIGHT);
  const [isBarSolid, setIsBarSolid] = useState(false);
  // The bar turns solid before the hero's title passes under its buttons.
  const solidOffset = Math.max(spacing.lg, heroHeight - top - sizes.header * 2.5);

  return (
    <Screen isFullBleed>
      {!isBarSolid && buttonVariant === 'scrim' && <LightStatusBar />}
      <View style={[styles.bar, { paddingTop: top }, isBarSolid && styles.solidBar]}>
        <ScreenHeader
          title={isBarSolid ? title : undefined}
          actions={actions}
          isTabRoot={isTabRoot}
          buttonVariant={isBarSolid ? 'plain' : buttonVariant}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottom} style={styles.body}>
        <ScrollView
          ref={scrollRef}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          onScroll={(event) => setIsBarSolid(event.nativeEvent.contentOffset.y > solidOffset)}
          refreshControl={onRefresh && <RefreshControl {...pullToRefresh} progressViewOffset={top} />}
        >
          <View onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}>{hero}</View>
          <View style={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottom) }]}>{children}</View>
        </ScrollView>
        {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function CoverHero({ cover, overline, title }: { cover: Cover; overline: string; title: string }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ minHeight: top + COVER_HEIGHT }}>
      <CoverImage cover={cover} />
      <CoverScrim topInset={top + sizes.header}>
        <View style={styles.coverText}>
          <Typography variant="rowTitle" color="white" numberOfLines={2}>
            {overline}
          </Typography>
          <Typography role="heading" variant={title.length > 22 ? 'screenTitle' : 'hero'} color="white">
            {title}
          </Typography>
        </View>
      </CoverScrim>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidBar: { backgroundColor: colors.background, pointerEvents: 'auto' },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  coverText: { gap: spacing.xxs, padding: spacing.lg, paddingTop: 0 },
}));
