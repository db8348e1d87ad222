const forbid = (name, from, to) => ({ name, severity: "error", from, to });
const openToAll = "^src/app/(theme|navigation/routes)";

module.exports = {
  forbidden: [
    forbid("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } }),
    forbid("no-cycles-between-features", { path: "^src/features/[^/]+/index[.]ts$" }, { circular: true }),
    forbid("ships-no-stand-ins", { pathNot: "^(dev|test|bench)/" }, { path: "^(dev|test|bench)/" }),
    forbid(
      "features-meet-at-their-index",
      { path: "^src/features/([^/]+)/" },
      { path: "^src/features/", pathNot: ["^src/features/$1/", "^src/features/[^/]+/index\\.ts$"] },
    ),
    forbid(
      "screens-use-a-features-index",
      { path: "^src/(app|screens)/" },
      { path: "^src/features/", pathNot: "^src/features/[^/]+/index\\.ts$" },
    ),
    forbid(
      "features-know-no-screen",
      { path: "^src/features/" },
      { path: "^src/(app|screens)/", pathNot: openToAll },
    ),
    forbid(
      "basics-know-no-feature",
      { path: "^src/(components|shared|i18n)/" },
      { path: "^src/(app|screens|features)/", pathNot: openToAll },
    ),
    forbid(
      "programs-share-only-the-contract",
      { path: "^(src|contract|server|website|companion)/" },
      { path: "^(src|server|website|companion)/", pathNot: "^$1/" },
    ),
    forbid("no-node-on-devices", { path: "^(src|contract|website/src)/" }, { dependencyTypes: ["core"] }),
    forbid("no-react-in-the-contract", { path: "^contract/" }, { path: "node_modules/react" }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "require", "default"] },
  },
};
