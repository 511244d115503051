<table class="rk-table">
  <thead><tr><th>Dates</th><th>Home site</th><th>Weekend days</th></tr></thead>
  <tbody>
    {% for row in rows %}<tr><th scope="row">{{ row.period }}</th><td>{{ row.site_name }}</td><td>{{ row.weekend }}</td></tr>{% endfor %}
  </tbody>
</table>
