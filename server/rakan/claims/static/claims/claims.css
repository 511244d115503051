.claim-columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr)); align-items: start; gap: 16px; }
.claim-receipts { display: grid; grid-template-columns: repeat(auto-fill, minmax(200px, 1fr)); align-items: start; gap: 12px; }
.claim-receipts img { width: 100%; border: 1px solid var(--rk-border); border-radius: 12px; }
.claim-receipts .rk-button { padding: 12px; white-space: normal; overflow-wrap: anywhere; }
