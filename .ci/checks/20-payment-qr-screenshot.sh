# Decodes the Pay sheet's QR codes from the screenshots of the payments flow, with tools that share no code with the app.

assert_qr_code() {
  local format="$1" prefix="$2" category="$3" link
  link="$(zbarimg --quiet --raw --nodbus -Sdisable -Sqrcode.enable "screenshots/uk-390/pay-qr-$format.png")"
  if [[ "$link" != "$prefix"* ]]; then
    echo "format=$format: expected prefix=$prefix, got link=$link" >&2
    return 1
  fi
  local payload="${link#"$prefix"}"
  while ((${#payload} % 4)); do payload+='='; done

  diff <(printf '%s\n' "$(basenc --base64url --decode <<<"$payload" | iconv --from-code windows-1251 --to-code utf-8)") - <<FIELDS
BCD
$format
2
UCT

ГУ ДПС у Тестовій області
UA638999980000999999999000003
UAH5707.02
99000519
$category

101 єдиний внесок за III квартал 2026 року
FIELDS
  echo "format $format decodes to the expected fields"
}

assert_qr_code 003 https://qr.bank.gov.ua/ TAXS/TAXS
assert_qr_code 002 https://bank.gov.ua/qr/ ''
