// Every change to a balance is a ledger row, written in the same transaction.
import { PRODUCTS, type Grant, type Purchase } from '@song/core/api/credits';
import { eq, sql } from 'drizzle-orm';

import { signedOut } from '../accounts/sessions';
import type { Db } from '../db/database';
import { accounts, ledger, purchases } from '../db/schema';

type Entry = Pick<typeof ledger.$inferInsert, 'accountId' | 'kind' | 'amount' | 'reference'>;

const selectBalance = (db: Db, accountId: string) =>
    db.select({ balance: accounts.balance }).from(accounts).where(eq(accounts.id, accountId));

export async function balanceOf(db: Db, accountId: string): Promise<number> {
    const [account] = await selectBalance(db, accountId);
    return account?.balance ?? 0;
}

/**
 * Gives a transaction the account to itself, and its balance; null if the account was deleted.
 * Whatever moves credits takes this lock first, so requests take turns and can't deadlock.
 */
export async function lockAccount(tx: Db, accountId: string): Promise<number | null> {
    const [account] = await selectBalance(tx, accountId).for('update');
    return account?.balance ?? null;
}

export async function post(tx: Db, entry: Entry) {
    await tx.insert(ledger).values(entry);
    await tx
        .update(accounts)
        .set({ balance: sql`${accounts.balance} + ${entry.amount}` })
        .where(eq(accounts.id, entry.accountId));
}

export function grantPurchase(db: Db, accountId: string, purchase: Purchase): Promise<Grant> {
    return db.transaction(async (tx) => {
        const balance = await lockAccount(tx, accountId);
        if (balance === null) {
            throw signedOut();
        }
        const recorded = await tx.insert(purchases).values(purchase).onConflictDoNothing().returning();
        if (recorded.length === 0) {
            return { balance, granted: 0 };
        }
        const amount = PRODUCTS[purchase.productId].credits;
        await post(tx, { accountId, kind: 'grant', amount, reference: `${purchase.store}:${purchase.transactionId}` });
        return { balance: balance + amount, granted: amount };
    });
}
