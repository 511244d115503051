.claim-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.claim-receipts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  align-items: start;
  gap: 12px;
}
.claim-receipts img {
  width: 100%;
  max-width: 400px;
  border: 1px solid var(--rk-border);
  border-radius: 12px;
}
.claim-receipts .rk-button {
  padding: 12px;
  white-space: normal;
  overflow-wrap: anywhere;
}
#result_list :is(.field-date, .field-get_amount, .field-get_total, .field-batch) {
  white-space: nowrap;
}
#result_list :is(.field-get_amount, .field-get_total) {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
#result_list :is(.column-get_amount, .column-get_total) > div {
  justify-content: flex-end;
}
#result_list .field-employee {
  max-width: 220px;
}
