import { findProduct } from '@daylit/domain/billing/products';
import { useLapseToast } from '../../hooks/plus/useLapseToast';
import { useTransactionDelivery } from '../../hooks/plus/useTransactionDelivery';
import { usePorts } from '../../hooks/usePorts';
import { useToast } from '../../hooks/useToast';
import { BoostResultDialog } from '../boost/BoostResultDialog';
import { formatCredits } from '../powerUpStore/powerUpCopy';
import { IncognitoDialog } from './IncognitoDialog';

export function PurchaseEffects() {
  const { haptics } = usePorts();
  const showToast = useToast();

  useLapseToast();
  useTransactionDelivery((productId) => {
    const product = findProduct(productId);
    if (!product) return;
    haptics.playSuccess();
    showToast(
      product.benefit === 'plus'
        ? 'Daylit Plus is yours'
        : `${formatCredits(product.benefit, product.quantity)} added`,
      'success',
    );
  });

  return (
    <>
      <BoostResultDialog />
      <IncognitoDialog />
    </>
  );
}
