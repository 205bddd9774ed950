import { chatbubble, globeOutline, share } from 'ionicons/icons';
import type { ComponentType, JSX } from 'preact';
import { useEffect, useErrorBoundary, useState } from 'preact/hooks';
import { Control } from '../call/Control';
import { t } from '../strings';
import type { PanelProps } from './contract';
import { PanelFrame } from './PanelFrame';
import type { Panel } from './registry';
import type { PanelSet } from './usePanels';

type Props = { panels: PanelSet };
type CallProps = Pick<
  PanelProps,
  'connection' | 'token' | 'seat' | 'online' | 'notify'
>;

type Content = { icon: string; load: () => Promise<ComponentType<PanelProps>> };

const contents: Record<Panel['id'], Content> = {
  chat: {
    icon: chatbubble,
    load: async () => (await import('../chat/ChatPanel')).ChatPanel,
  },
  share: {
    icon: share,
    load: async () => (await import('../share/SharePanel')).SharePanel,
  },
  cobrowse: {
    icon: globeOutline,
    load: async () => (await import('../cobrowse/CobrowsePanel')).CobrowsePanel,
  },
};

/** A panel that fails to load, or throws, leaves the call running. */
function PanelBody({
  load,
  ...props
}: PanelProps & Pick<Content, 'load'>): JSX.Element {
  const [Body, setBody] = useState<ComponentType<PanelProps> | 'failed'>();
  const [crash] = useErrorBoundary(reportError);
  useEffect(() => {
    load().then(
      loaded => setBody(() => loaded),
      () => setBody('failed'),
    );
  }, [load]);
  if (crash || Body === 'failed') {
    return <p class="note danger">{t('panelFailed')}</p>;
  }
  return Body ? <Body {...props} /> : <span class="spinner" />;
}

export function Panels({ panels, ...call }: Props & CallProps): JSX.Element {
  return (
    <>
      {panels.all.map(({ id, handles }) => {
        const open = panels.open?.id === id;
        return (
          <PanelFrame key={id} title={t(id)} open={open} onClose={handles.hide}>
            <PanelBody
              load={contents[id].load}
              open={open}
              {...call}
              {...handles}
            />
          </PanelFrame>
        );
      })}
    </>
  );
}

export function PanelButtons({ panels }: Props): JSX.Element {
  const { all, open, badges, offered, choose } = panels;
  return (
    <>
      {all
        .filter(({ id }) => offered[id] !== false)
        .map(panel => {
          const { id, handles } = panel;
          const count = badges[id] ?? 0;
          const shown = open?.id === id;
          return (
            <Control
              key={id}
              icon={contents[id].icon}
              label={t(id)}
              name={count ? t('withBadge', { label: t(id), count }) : undefined}
              tone={shown ? 'lit' : 'plain'}
              badge={count}
              expanded={shown}
              onPress={shown ? handles.hide : () => choose(panel)}
            />
          );
        })}
    </>
  );
}
