import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CircleButton } from "@/components/ui/CircleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { getSiteName, getUrlKey } from "@/core/news/webUrl";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useIsOnline } from "@/hooks/useQuote";
import { useRuntime } from "@/hooks/useRuntime";
import { useStorySource } from "@/hooks/useStorySource";
import { ArticleSkeleton } from "./ArticleSkeleton";

const INITIAL_PROGRESS = 0.1;
// Most pages show their text well before their advertisements and images have loaded.
const VISIBLE_PROGRESS = 0.3;

interface ArticleReaderProps {
  /** An http or https URL. */
  url: string;
}

export function ArticleReader({ url }: ArticleReaderProps): ReactElement {
  const { colors } = useAppTheme();
  const { services, stores } = useRuntime();
  const { ArticleView, device, clock } = services;
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const [currentUrl, setCurrentUrl] = useState(url);
  const source = useStorySource(url);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [phase, setPhase] = useState<"loading" | "visible" | "failed">("loading");

  useEffect(() => {
    if (phase === "visible") stores.readStories.markRead([getUrlKey(url)], clock.getNowMs());
  }, [phase, url, stores, clock]);

  function updateProgress(nextProgress: number): void {
    setProgress(nextProgress);
    if (nextProgress < VISIBLE_PROGRESS) return;
    setPhase((currentPhase) => (currentPhase === "loading" ? "visible" : currentPhase));
  }

  function retryLoad(): void {
    setCurrentUrl(url);
    setProgress(INITIAL_PROGRESS);
    setPhase("loading");
  }

  const siteName = getSiteName(currentUrl);
  const isOriginalSite = siteName === getSiteName(url);
  const openInBrowser = (): void => openUrl(currentUrl);

  return (
    <>
      <StackHeader title={source && isOriginalSite ? source : siteName}>
        <CircleButton
          icon="export-variant"
          label="Share"
          onPress={() => device.shareUrl(currentUrl)}
        />
        <CircleButton icon="compass-outline" label="Open in browser" onPress={openInBrowser} />
      </StackHeader>
      {phase === "failed" ? (
        <ScreenContent>
          <EmptyState
            icon={isOnline ? "web-remove" : "cloud-off-outline"}
            iconTone="warning"
            title={isOnline ? "Couldn't open this story" : "You're offline"}
            message={
              isOnline
                ? "The site didn't answer. It may be down, or the story may have moved."
                : "Connect to the internet to read this story."
            }
          >
            <Button label="Try again" onPress={retryLoad} />
            {isOnline && <Button mode="text" label="Try in your browser" onPress={openInBrowser} />}
          </EmptyState>
        </ScreenContent>
      ) : (
        <View style={[styles.page, { borderColor: colors.outlineVariant }]}>
          <ArticleView
            url={url}
            onProgress={updateProgress}
            onNavigate={setCurrentUrl}
            onError={() => setPhase("failed")}
          />
          {phase === "loading" && <ArticleSkeleton />}
          {progress < 1 && (
            <View
              accessible
              role="progressbar"
              aria-label="Loading story"
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round(progress * 100)}
              style={[
                styles.progress,
                { width: `${progress * 100}%`, backgroundColor: colors.primary },
              ]}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, borderTopWidth: 1 },
  progress: { position: "absolute", top: -1, height: 3, borderRadius: 2 },
});
