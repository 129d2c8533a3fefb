// What the Store needs of an app store.
import type { Grant, Product, ProductId } from '@song/core/api/credits';

export interface Entitlement {
    productId: ProductId;
    renewsAt: number;
}

/** A failure is an Error whose message is fit to show a learner. */
export interface Billing {
    /** No money changes hands. */
    readonly simulated: boolean;
    getProducts(): Promise<Product[]>;
    /** Resolves once the server has granted the credits. */
    purchase(productId: ProductId): Promise<Grant>;
    /** Reports every transaction again, renewals included. Null when there are none. */
    restore(): Promise<Grant | null>;
    /** The subscriptions that are running. */
    entitlements(): Promise<Entitlement[]>;
}
