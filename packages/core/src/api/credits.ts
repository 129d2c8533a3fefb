// What a song costs, what the Store sells, and the messages that move credits.
import { z } from 'zod';

export const SONG_COST = 100;

export const productIdSchema = z.enum(['pack', 'weekly', 'monthly']);
export type ProductId = z.infer<typeof productIdSchema>;

export interface Product {
    id: ProductId;
    title: string;
    /** Granted by each transaction, and so by each renewal. */
    credits: number;
    period: 'week' | 'month' | null;
    /** A placeholder: the app stores set real prices. */
    price: string;
}

export const PRODUCTS: Record<ProductId, Product> = {
    pack: { id: 'pack', title: 'Credit pack', credits: 500, period: null, price: '$4.99' },
    weekly: { id: 'weekly', title: 'Weekly', credits: 500, period: 'week', price: '$2.99' },
    monthly: { id: 'monthly', title: 'Monthly', credits: 2500, period: 'month', price: '$9.99' },
};

/** Sending a request again with the same key does its work once. */
export const idempotencyKeySchema = z.string().regex(/^[\w.-]{8,100}$/);

export const creditsSchema = z.object({ balance: z.int().nonnegative() });

export const purchaseSchema = z.object({
    store: z.literal('local'),
    productId: productIdSchema,
    /** The store's id for the transaction, which is the purchase's idempotency key. */
    transactionId: idempotencyKeySchema,
});
/** `granted` is zero for a transaction that was granted before. */
export const grantSchema = creditsSchema.extend({ granted: z.int().nonnegative() });

export type Purchase = z.infer<typeof purchaseSchema>;
export type Grant = z.infer<typeof grantSchema>;
