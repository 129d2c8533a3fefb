// Drags with a real touch, so that the browser's own scrolling competes for it as on a phone.
import type { Locator } from '@playwright/test';

const STEPS = 10;

export async function swipe(target: Locator, dx: number, dy = 0): Promise<void> {
    await target.hover();
    const box = (await target.boundingBox())!;
    const start = { x: box.x + box.width / 2 - dx / 2, y: box.y + box.height / 2 };
    const input = await target.page().context().newCDPSession(target.page());
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= STEPS; step++) {
        const point = { x: start.x + (dx * step) / STEPS, y: start.y + (dy * step) / STEPS };
        await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await input.detach();
}
