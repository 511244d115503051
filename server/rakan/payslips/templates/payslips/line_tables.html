{% for heading, lines, total in line_groups %}
  <div class="rk-table-frame">
    <table class="rk-table">
      <thead><tr><th>{{ heading }}</th><th class="rk-number">{{ total }}</th></tr></thead>
      <tbody>{% for label, amount in lines %}<tr><td>{{ label }}</td><td class="rk-number">{{ amount }}</td></tr>{% endfor %}</tbody>
    </table>
  </div>
{% endfor %}
