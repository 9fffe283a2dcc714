import { globSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { hasOutsideData, outsideData } from "../../../../testing/outside-data.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { transfer, unzip, zipOf } from "../../../../testing/zips.ts";

const workspace = testWorkspace();
const upload = async (person, bytes, query = "") =>
  (await transfer(workspace, person, `/api/import${query}`, bytes)).json();
const download = async (person) => (await transfer(workspace, person, "/api/export")).bytes();
const visible = (files) =>
  Object.fromEntries(Object.entries(files).filter(([path]) => !path.startsWith(".workspace-wiki")));
const pagesOf = (files) => JSON.parse(files[".workspace-wiki/manifest.json"]).pages;

test("files as Windows and macOS save them give the same pages as clean ones", async () => {
  const ada = await workspace.signIn();
  const text = "# Café\n\nLine\n";
  const zip = await zipOf({
    "V/bom.md": `\uFEFF${text}`,
    "V\\crlf.MD": text.replaceAll("\n", "\r\n"),
    "V/utf16.md": Buffer.from(`\uFEFF${text}`, "utf16le"),
    ["V/Café.md".normalize("NFD")]: text,
    "__MACOSX/V/._bom.md": "junk",
    "V/latin1.md": Buffer.from(text, "latin1"),
    "V/huge.md": "a".repeat(600_000),
  });
  expect(await upload(ada, zip)).toEqual({
    imported: 4,
    skipped: [
      { path: "V/huge.md", reason: expect.stringContaining("too large") },
      { path: "V/latin1.md", reason: expect.stringContaining("UTF-8") },
    ],
  });
  expect((await upload(ada, zip)).imported).toBe(0);
  await upload(ada, Buffer.from(text), "?name=One.md");
  expect(visible(await unzip(await download(ada)))).toEqual({
    "V/": "",
    "V/bom.md": text,
    "V/crlf.md": text,
    "V/utf16.md": text,
    "V/Café.md": text,
    "One.md": text,
  });
});

test("two images of one name both arrive, and a Notion link loses its id", async () => {
  const ada = await workspace.signIn();
  const id = "0123456789abcdef0123456789abcdef";
  await upload(
    ada,
    await zipOf({
      "Page.md": `![](a/x.png) ![](b/x.png) [o](Other%20${id}.md)`,
      "a/x.png": "A",
      "b/x.png": "B",
      [`Other ${id}.md`]: "",
    }),
  );
  expect(visible(await unzip(await download(ada)))).toEqual({
    "Other.md": "",
    "Page.md": "![](a/x.png) ![](2%20x.png) [o](Other.md)",
    "a/x.png": "A",
    "2 x.png": "B",
  });
});

test("Outline's notices become callouts and its empty paragraphs blank lines, but not in code or a vault", async () => {
  const notices =
    "# N\n\n\\\n\\\nWords\n\n:::tip\nOne\n\n- Two\n\n:::\nAfter\n\n:::success\n```\n:::\n```\n:::";
  const untouched = {
    "Code.md": "# Code\n\n```\n:::info\n\n\\\n:::\n```\n",
    "Break.md": "# Break\n\nA line\n\\\nAnother\n",
    "Unclosed.md": "# Unclosed\n\n:::info\nWords\n",
    "Untitled.md": ":::info\nWords\n:::\n",
  };
  const importedAs = async (files) => {
    const ada = await workspace.signIn();
    await upload(ada, await zipOf(files));
    return visible(await unzip(await download(ada)));
  };
  expect(await importedAs({ "N.md": notices, ...untouched })).toEqual({
    "N.md": "# N\n\n\n\nWords\n\n> [!tip]\n> One\n>\n> - Two\n\nAfter\n\n> [!success]\n> ```\n> :::\n> ```\n",
    ...untouched,
  });
  expect(await importedAs({ "N.md": notices, ".obsidian/app.json": "{}" })).toEqual({ "N.md": notices });
});

test("each link gets the file that its editor shows", async () => {
  const ada = await workspace.signIn();
  const id = "0123456789abcdef0123456789abcdef";
  const uploaded = `uploads/${crypto.randomUUID()}/${crypto.randomUUID()}/x.png`;
  const pages = {
    "From the top": ["![[a/x.png]] ![[b/x.png|300]]", "A", "B"],
    "Only a name": ["![[x.png]]", "Top"],
    Moved: ["![](old/only.png)", "Only"],
    Lost: ["![](old/x.png)"],
    Html: ['<img src="../b/x.png" width="200">', "B"],
    Outline: [`![](https://s3.example.com/team/${uploaded})`, "Uploaded"],
    Remote: ["![](https://example.com/a/x.png)"],
    Notion: [`[View](View%20${id}.csv)`],
  };
  await upload(
    ada,
    await zipOf({
      ...Object.fromEntries(Object.entries(pages).map(([title, [text]]) => [`V/Notes/${title}.md`, text])),
      "V/a/x.png": "A",
      "V/x.png": "Top",
      "V/b/x.png": "B",
      "V/b/only.png": "Only",
      [`V/Notes/${uploaded}`]: "Uploaded",
      [`V/Notes/View ${id}.md`]: "",
    }),
  );
  const files = await unzip(await download(ada));
  for (const { title, files: attached } of pagesOf(files))
    expect(
      attached.map(({ path }) => files[path]),
      title,
    ).toEqual(pages[title]?.slice(1) ?? []);
  expect(files).toMatchObject({
    "V/Notes/From the top.md": "![[a/x.png]] ![[2 x.png|300]]",
    "V/Notes/Outline.md": "![](x.png)",
    "V/Notes/Remote.md": pages.Remote[0],
    "V/Notes/Notion.md": "[View](V/Notes/View.md)",
  });
});

test("importing again brings the files that a cut-off import left out, but none to another page of that title", async () => {
  const ada = await workspace.signIn();
  await ada.writePage("Cut off", "![[a.png]] and my words");
  await ada.writePage("Mine", "No pictures");
  const zip = await zipOf({
    "Cut off.md": "![[a.png]]",
    "Mine.md": "![[b.png]]",
    "a.png": "A",
    "b.png": "B",
  });
  await upload(ada, zip);
  await upload(ada, zip);
  const files = await unzip(await download(ada));
  const names = Object.fromEntries(
    pagesOf(files).map((page) => [page.title, page.files.map(({ name }) => name)]),
  );
  expect(names).toEqual({ "Cut off": ["a.png"], Mine: [] });
});

test("an export puts each file where its link says, unless that is taken, invalid or outside", async () => {
  const ada = await workspace.signIn();
  const folder = await ada.post("/api/folders", { name: "Notes" });
  const pages = [
    ["One", "../img/a.png", "A"],
    ["Shares it", "../IMG/a.png", "A"],
    ["Differs", "../img/a.png", "B"],
    ["Outside", "../../a.png", "C"],
    ["Hidden", "../.workspace-wiki/a.png", "D"],
  ];
  for (const [title, link, content] of pages) {
    const id = await ada.writePage(title, `![](${link})`, folder.id);
    await transfer(workspace, ada, `/api/documents/${id}/attachments?name=a.png`, content);
  }
  const files = await unzip(await download(ada));
  const paths = Object.fromEntries(pagesOf(files).map(({ title, files: [{ path }] }) => [title, path]));
  for (const [title, , content] of pages) expect(files[paths[title]]).toBe(content);
  expect(Object.values(paths).map((path) => path.toLowerCase())).toContain("img/a.png");
  expect([paths.Outside, paths.Hidden]).toEqual(["Notes/Outside files/a.png", "Notes/Hidden files/a.png"]);
});

test("names without the UTF-8 flag read as macOS and Windows mean them, and nothing is left out unsaid", async () => {
  const ada = await workspace.signIn();
  const zip = await zipOf(
    { "CafXXX.md": "Mac", "MQller.md": "Windows", "1.md": "", "2.md": "", ".old/a.md": "" },
    { useUnicodeFileNames: false },
  );
  const text = Buffer.from(zip).toString("latin1");
  const patched = text.replaceAll("XXX", "e\xcc\x81").replaceAll("MQl", "M\x81l").replaceAll("2.md", "1.md");
  const { skipped } = await upload(ada, Buffer.from(patched, "latin1"));
  expect(skipped.map(({ path }) => path)).toEqual(["1.md", ".old/a.md"]);
  expect(visible(await unzip(await download(ada)))).toEqual({
    "Café.md": "Mac",
    "Müller.md": "Windows",
    "1.md": "",
  });
});

test("unsafe paths, bombs and what is no zip are refused, and a file that lies about its size is skipped", async () => {
  const ada = await workspace.signIn();
  const claiming = async (size) => {
    const zip = Buffer.from(await zipOf({ "a.md": "a".repeat(100_000) }));
    zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
    return zip;
  };
  const unsafe = Buffer.from(
    Buffer.from(await zipOf({ "ok.md": "", "zz/up.md": "" }))
      .toString("latin1")
      .replaceAll("zz/", "../"),
    "latin1",
  );
  expect((await upload(ada, unsafe)).error.code).toBe("invalid");
  expect((await upload(ada, await claiming(2_000_000_000))).error.code).toBe("too_large");
  expect((await upload(ada, Buffer.from("text"))).error.code).toBe("invalid");
  expect(await upload(ada, await claiming(10))).toMatchObject({ imported: 0, skipped: [{ path: "a.md" }] });
});

test("relative links to .md files make backlinks, whether imported or typed", async () => {
  const ada = await workspace.signIn();
  await upload(
    ada,
    await zipOf({
      "a/Inline.md": "[x](../b/Caf%C3%A9%20plan.md#top)",
      "a/Defined.md": "[x]\n\n[x]: <../b/Café plan.md>",
      "a/Neither.md": "`[x](../b/Café%20plan.md)` [y](https://example.com/Café%20plan.md)",
      "b/Café plan.md": "",
    }),
  );
  const typed = await ada.writePage("Typed", "[x](Café%20plan.MD)");
  const { id } = await ada.get("/api/links/resolve?target=Café plan");
  const backlinks = async () =>
    (await ada.get(`/api/documents/${id}/backlinks`)).items.map(({ title }) => title).sort();
  expect(await backlinks()).toEqual(["Defined", "Inline", "Typed"]);
  await ada.post(`/api/documents/${typed}/save`, { version: 1, body: "x" });
  expect(await backlinks()).toEqual(["Defined", "Inline"]);
});

test.skipIf(!hasOutsideData)(
  "real vaults and exports import with their links and images",
  async () => {
    const vault = (name) => {
      const cwd = join(outsideData, name);
      const paths = globSync("**", { cwd }).filter((path) => statSync(join(cwd, path)).isFile());
      return zipOf(Object.fromEntries(paths.map((path) => [path, readFileSync(join(cwd, path))])));
    };
    const file = (path) => readFileSync(join(outsideData, path));
    const imported = async (zip, count) => {
      const person = await workspace.signIn();
      expect((await upload(person, zip)).imported).toBe(count);
      const files = await unzip(await download(person));
      const follows = async (target) =>
        (await person.get(`/api/links/resolve?target=${encodeURIComponent(target)}`)).id !== null;
      return {
        files,
        follows,
        images: pagesOf(files).flatMap((page) => page.files.filter(({ name }) => /\.(png|jpg)$/.test(name))),
      };
    };

    const foam = await imported(await vault("vault-foam"), 86);
    expect([await foam.follows("wikilinks"), foam.images.length > 5]).toEqual([true, true]);
    expect(await (await imported(await vault("vault-kepano"), 103)).follows("Kevin Kelly")).toBe(true);
    const outline = await imported(file("export-outline/outline.zip"), 15);
    expect(outline.images).toHaveLength(4);
    expect(outline.files["outline/Testing/Test Doc.md"]).toContain("> [!warning]\n> This is bad.\n\n");
    expect(outline.files["outline/Testing/Sheets.md"]).toContain("# Sheets\n\n\n| ");
    expect(Object.keys(outline.files).join()).toContain("000 - 读写汉字");

    const notion = await imported(file("export-notion/Notion.Test.Export.zip"), 278);
    const targets = Object.values(visible(notion.files)).flatMap((text) =>
      [...text.matchAll(/\]\(([^):]+\.md)\)/g)].map((match) => decodeURIComponent(match[1])),
    );
    expect(targets.length).toBeGreaterThan(0);
    for (const target of targets) expect(await notion.follows(target), target).toBe(true);
    const refusal = await upload(await workspace.signIn(), file("export-notion/notion-testspace.zip"));
    expect(refusal.error.message).toContain("Markdown & CSV");
  },
  180_000,
);
