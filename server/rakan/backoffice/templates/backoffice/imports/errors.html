<div class="rk-table-frame rk-scroll" tabindex="0" role="region" aria-label="Problems">
  <table class="rk-table">
    <thead><tr><th class="rk-number">Row</th><th>Column</th><th class="rk-wide">Problem</th></tr></thead>
    <tbody>
      {% for error in errors %}
        <tr><td class="rk-number">{{ error.row_number }}</td><td class="rk-strong">{{ error.column }}</td><td>{{ error.message }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</div>
