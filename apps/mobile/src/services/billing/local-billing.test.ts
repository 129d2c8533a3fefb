import { PRODUCTS, type Purchase } from '@song/core/api/credits';
import { expect, it } from 'vitest';

import { createLocalBilling } from './local-billing';

const DAY_MS = 86_400_000;

function setUp() {
    const world = { now: 0, balance: 0, losesAnswers: false, refuses: false };
    const granted = new Set<string>();
    let ids = 0;
    async function report({ productId, transactionId }: Purchase) {
        const amount = granted.has(transactionId) ? 0 : PRODUCTS[productId].credits;
        granted.add(transactionId);
        world.balance += amount;
        if (world.losesAnswers) {
            throw new Error('No answer');
        }
        return { balance: world.balance, granted: amount };
    }
    return {
        world,
        billing: createLocalBilling({ report, newId: () => `order-${ids++}`, now: () => world.now, behaviour: world }),
    };
}

it('sells a pack again and again, and restores none of them twice', async () => {
    const { billing } = setUp();
    expect(await billing.restore()).toBeNull();
    await billing.purchase('pack');
    expect(await billing.purchase('pack')).toEqual({ balance: 1000, granted: 500 });
    expect(await billing.restore()).toEqual({ balance: 1000, granted: 0 });
});

it('reports the same transaction again after a lost answer', async () => {
    const { billing, world } = setUp();
    world.losesAnswers = true;
    await expect(billing.purchase('pack')).rejects.toThrow('No answer');
    world.losesAnswers = false;
    expect((await billing.purchase('pack')).balance).toBe(500);
});

it('makes each renewal a transaction of its own', async () => {
    const { billing, world } = setUp();
    await billing.purchase('weekly');
    world.now = 15 * DAY_MS;
    expect(await billing.restore()).toEqual({ balance: 1500, granted: 1000 });
    expect(await billing.entitlements()).toEqual([{ productId: 'weekly', renewsAt: 21 * DAY_MS }]);
});

it('records nothing when the store refuses', async () => {
    const { billing, world } = setUp();
    world.refuses = true;
    await expect(billing.purchase('monthly')).rejects.toThrow('haven’t been charged');
    world.refuses = false;
    expect(await billing.restore()).toBeNull();
});
