import { useCallback } from 'react';
import { stackPorts } from '../web/browserStack';
import { PanelSection } from '../web/panel/PanelSection';
import { usePanelAction } from '../web/panel/usePanelAction';
import { usePolledList } from '../web/panel/usePolledList';
import { createStoreApiClient, STORE_ACTION_LABELS, type StoreAction } from './storeApi';

const callStore = createStoreApiClient(stackPorts);

interface StoreSectionProps {
  /** The member signed in on this phone. */
  userId: string | null;
}

export function StoreSection({ userId }: StoreSectionProps) {
  const fetchOrders = useCallback(
    async () => (await callStore('listOrders')).filter((order) => order.userId === userId),
    [userId],
  );
  const orders = usePolledList(fetchOrders);
  const { runAction, isRunning, status } = usePanelAction();

  function applyAction(orderId: string, action: StoreAction) {
    runAction(async () => {
      await callStore('applyOrderAction', orderId, action);
      return 'The store has sent its signed event.';
    });
  }

  return (
    <PanelSection title="App store" icon="bag-shopping" status={orders.status ?? status}>
      {orders.items.length === 0 && (
        <p>Buy something in the app to approve, renew, cancel, lapse or refund it here.</p>
      )}
      {orders.items.map((order) => (
        <div key={order.id}>
          <p>
            <strong>{order.title}</strong> · {order.state}
          </p>
          <div className="button-row">
            {order.actions.map((action) => (
              <button
                key={action}
                disabled={isRunning}
                onClick={() => applyAction(order.id, action)}
              >
                {STORE_ACTION_LABELS[action]}
              </button>
            ))}
          </div>
        </div>
      ))}
    </PanelSection>
  );
}
