import { useState, type ReactElement } from 'react';
import { Row } from '../../../ui/components/Layout';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  urls: string[];
  /** Names each thumbnail: "Inspection photo" gives "Inspection photo 1 of 3". */
  label: string;
  /** Set it for evidence, which needs the session's token. */
  isPrivate?: boolean;
  size?: number;
}

/** Square thumbnails that wrap, and open full screen. */
export function PhotoStrip({ urls, label, isPrivate, size = 72 }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <Row wraps gap={8}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`${label} ${index + 1} of ${urls.length}`}
          onPress={() => setViewerIndex(index)}
          style={[styles.thumbnail, { width: size, height: size }]}
        >
          <Photo url={url} resolution="thumbnail" resizeMode="cover" isPrivate={isPrivate} />
        </Touchable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          urls={urls}
          initialIndex={viewerIndex}
          isPrivate={isPrivate}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  thumbnail: { overflow: 'hidden', borderRadius: radii.small, backgroundColor: colours.tile },
}));
