import { createStoreBilling } from './store-billing';
import { loadStoreBillingModule } from '../../../modules/store-billing';

jest.mock('../../../modules/store-billing');

function createBilling(nativeFunctions: object) {
  jest.mocked(loadStoreBillingModule).mockReturnValue(nativeFunctions);
  return createStoreBilling();
}

it('returns the prices of the store in tier order', async () => {
  const products = [
    { productId: 'tabayyun.tier3.monthly', displayPrice: '₺599,99' },
    { productId: 'tabayyun.tier1.monthly', displayPrice: '₺179,99' },
  ];

  expect(await createBilling({ getProducts: async () => products }).getOffers()).toEqual([
    { tier: 'tier1', displayPrice: '₺179,99' },
    { tier: 'tier3', displayPrice: '₺599,99' },
  ]);
});

it('reports the store as unavailable when it lists no product', async () => {
  const billing = createBilling({ getProducts: async () => [] });

  await expect(billing.getOffers()).rejects.toMatchObject({ code: 'store_unavailable' });
});

it('tells the checkout from which products a change is a downgrade', async () => {
  const purchaseProduct = jest.fn().mockResolvedValue({ status: 'cancelled', purchases: [] });

  await createBilling({ purchaseProduct }).purchase('tier2', 'tag');

  expect(purchaseProduct).toHaveBeenCalledWith('tabayyun.tier2.monthly', 'tag', [
    'tabayyun.tier3.monthly',
  ]);
});

it('prefers an unfinished purchase to a finished one', async () => {
  const purchases = [
    { reference: '1', isFinished: true },
    { reference: '2', isFinished: false },
  ];
  const billing = createBilling({ getPurchases: async () => purchases });

  expect(await billing.currentEntitlement()).toMatchObject({ reference: '2' });
});
