{% if possible_duplicates %}
  <div class="rk-notice rk-warning">
    <strong>Possible duplicates</strong>
    <ul>
      {% for claim in possible_duplicates %}
        <li>{{ claim.employee.name }}: <a href="{% url 'admin:claims_claim_change' claim.id %}" class="rk-link">{{ claim.title }}</a>, {{ claim.date }}</li>
      {% endfor %}
    </ul>
  </div>
{% endif %}
<div class="rk-table-frame">
  <table class="rk-table">
    <thead>
      <tr><th>Employee number</th><th>Name</th><th>Department</th><th class="rk-number">Claims</th><th class="rk-number">Total (MYR)</th></tr>
    </thead>
    <tbody>
      {% for total in employee_totals %}
        <tr>
          <td>{{ total.employee_number }}</td>
          <td>{{ total.name }}{% if not total.is_active %} <span class="rk-chip">Deactivated</span>{% endif %}</td>
          <td>{{ total.dept }}</td>
          <td class="rk-number">{{ total.claim_count }}</td>
          <td class="rk-number">{{ total.amount|floatformat:"2g" }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
