import { chatbubble, globeOutline, share } from 'ionicons/icons';
import type { ComponentType, JSX } from 'preact';
import { useErrorBoundary } from 'preact/hooks';
import { Control } from '../call/Control';
import { t } from '../strings';
import { AskToReload, onDemand } from '../ui/onDemand';
import type { PanelProps } from './contract';
import { PanelFrame } from './PanelFrame';
import type { Panel } from './registry';
import type { PanelSet } from './usePanels';

type Props = { panels: PanelSet };
type CallProps = Pick<
  PanelProps,
  'connection' | 'token' | 'seat' | 'online' | 'notify'
>;

type Content = { icon: string; Body: ComponentType<PanelProps> };

const contents: Record<Panel['id'], Content> = {
  chat: {
    icon: chatbubble,
    Body: onDemand(async () => (await import('../chat/ChatPanel')).ChatPanel),
  },
  share: {
    icon: share,
    Body: onDemand(
      async () => (await import('../share/SharePanel')).SharePanel,
    ),
  },
  cobrowse: {
    icon: globeOutline,
    Body: onDemand(
      async () => (await import('../cobrowse/CobrowsePanel')).CobrowsePanel,
    ),
  },
};

/** A panel that throws leaves the call running. */
function PanelBody({
  Body,
  ...props
}: PanelProps & Pick<Content, 'Body'>): JSX.Element {
  const [crash] = useErrorBoundary(reportError);
  return crash ? <AskToReload /> : <Body {...props} />;
}

export function Panels({ panels, ...call }: Props & CallProps): JSX.Element {
  return (
    <>
      {panels.all.map(({ id, handles }) => {
        const open = panels.open?.id === id;
        return (
          <PanelFrame key={id} title={t(id)} open={open} onClose={handles.hide}>
            <PanelBody
              Body={contents[id].Body}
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
